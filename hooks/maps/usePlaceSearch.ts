import Joi from 'joi';
import { useEffect, useState } from 'react';

import { ApiError } from '@/core/api/ApiError';
import { formatCoordinates, parseCoordinates } from '@/core/maps/parseCoordinates';
import { searchReplySchema } from '@/core/maps/placeSearch';
import { useApp } from '@/hooks/app/useApp';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import type { Place } from '@/types/maps';
import { getErrorMessage } from '@/utils/UserFacingError';

const DEBOUNCE_MS = 300;

const NO_MATCH_MESSAGE =
  'No town or city has that name. Try the nearest one, or paste the coordinates of the site.';
const OFFLINE_MESSAGE =
  "Couldn't reach the place search. Check your connection, or type coordinates such as 48.8584, 2.2945.";
const INVALID_COORDINATES_MESSAGE =
  "Those coordinates aren't valid. Type the latitude, then the longitude, such as 48.8584, 2.2945.";

export type PlaceSearch =
  | { readonly status: 'idle' | 'searching' }
  | { readonly status: 'failed'; readonly message: string }
  | { readonly status: 'places' | 'coordinates'; readonly places: readonly Place[] };

/** Returns null for a query that only the server can answer. */
function searchOnDevice(query: string): PlaceSearch | null {
  if (query === '') return { status: 'idle' };
  const point = parseCoordinates(query);
  if (point === 'invalid') return { status: 'failed', message: INVALID_COORDINATES_MESSAGE };
  if (!point) return null;
  const place = { ...point, name: formatCoordinates(point), region: 'Coordinates' };
  return { status: 'coordinates', places: [place] };
}

async function searchOnServer(functions: FunctionsClient, query: string): Promise<PlaceSearch> {
  try {
    const reply = await functions.callFunction('searchPlaces', { query });
    const { places } = Joi.attempt(reply, searchReplySchema, { stripUnknown: true });
    if (places.length === 0) return { status: 'failed', message: NO_MATCH_MESSAGE };
    return { status: 'places', places };
  } catch (error) {
    const isOffline = error instanceof ApiError && error.code === 'unreachable';
    const message = isOffline ? OFFLINE_MESSAGE : getErrorMessage(error, "Couldn't search.");
    return { status: 'failed', message };
  }
}

export function usePlaceSearch(text: string): PlaceSearch {
  const { functions } = useApp().services;
  const query = text.trim();
  const [reply, setReply] = useState<{ query: string; search: PlaceSearch } | null>(null);

  useEffect(() => {
    if (searchOnDevice(query)) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const search = await searchOnServer(functions, query);
      if (isCurrent) setReply({ query, search });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [functions, query]);

  return searchOnDevice(query) ?? (reply?.query === query ? reply.search : { status: 'searching' });
}
