import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import type { ArtworkName } from '@/core/artwork/artworks';
import { useArtworkUri } from '@/hooks/app/useArtworkUri';

interface ArtworkProps {
  name: ArtworkName;
  /** The resolution to render at. */
  sidePx: number;
  style: StyleProp<ImageStyle>;
}

export function Artwork({ name, sidePx, style }: ArtworkProps): ReactElement {
  const uri = useArtworkUri(name, sidePx);
  return <Image alt="" source={uri} contentFit="contain" cachePolicy="none" style={style} />;
}
