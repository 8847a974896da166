import type { HttpsFunction } from 'firebase-functions/https';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { searchRequestSchema } from '@/core/maps/placeSearch';
import type { Dependencies } from '@/functions/Dependencies';
import { createPublicEndpoint } from '@/functions/http/createEndpoint';

import { findPlaces, PLACE_TABLE_FILE_NAME, type PlaceRow } from './placeTable';

let table: readonly PlaceRow[] | undefined;

/** Read on first use, so that the other functions start without it. */
function getTable(): readonly PlaceRow[] {
  table ??= JSON.parse(readFileSync(join(__dirname, PLACE_TABLE_FILE_NAME), 'utf8')) as PlaceRow[];
  return table;
}

export function createPlaceFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    searchPlaces: createPublicEndpoint(dependencies, {
      schema: searchRequestSchema,
      options: { memory: '512MiB' },
      handle: async ({ body }) => ({ places: findPlaces(getTable(), body.query) }),
    }),
  };
}
