import { ApiError } from '@/core/api/ApiError';
import { DAY_MS } from '@/core/tiers/entitlement';
import type { Dependencies } from '@/functions/Dependencies';

import { computeKeyedHash } from './computeKeyedHash';

const HOUR_MS = DAY_MS / 24;

const SEND_LIMITS = {
  email: { perHour: 5, perDay: 10 },
  // An office shares one IP address.
  caller: { perHour: 20, perDay: 100 },
};

/** Counts one code against both limits, or throws and counts nothing. */
export function recordSend(
  { firestore, getCodeSecret, now }: Dependencies,
  subjects: Readonly<Record<keyof typeof SEND_LIMITS, string>>,
): Promise<void> {
  const counters = (['email', 'caller'] as const).map((kind) => ({
    ...SEND_LIMITS[kind],
    document: firestore
      .collection('sendLimits')
      .doc(computeKeyedHash(getCodeSecret(), kind, subjects[kind])),
  }));
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...counters.map(({ document }) => document));
    counters.forEach(({ document, perHour, perDay }, index) => {
      const sendTimes: number[] = snapshots[index].get('sendTimes') ?? [];
      const lastDay = sendTimes.filter((time) => time > now() - DAY_MS);
      const lastHour = sendTimes.filter((time) => time > now() - HOUR_MS);
      if (lastDay.length >= perDay || lastHour.length >= perHour) {
        const retryTime = lastDay.length >= perDay ? 'tomorrow' : 'in an hour';
        throw new ApiError('rateLimited', `Too many codes were requested. Try again ${retryTime}.`);
      }
      transaction.set(document, {
        sendTimes: [...lastDay, now()],
        deleteAt: new Date(now() + DAY_MS),
      });
    });
  });
}
