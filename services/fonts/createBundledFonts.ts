import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { Asset } from 'expo-asset';

import type { FileStore } from '@/services/files/FileStore';

import type { Fonts } from './Fonts';

export function createBundledFonts(files: Pick<FileStore, 'readUri'>): Fonts {
  async function readFont(moduleId: number): Promise<Uint8Array> {
    // An Android release embeds a font as a resource, which has no file until it is "downloaded".
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return files.readUri(asset.localUri ?? asset.uri);
  }

  return {
    async loadFontFiles() {
      const [regular, bold, mono] = await Promise.all(
        [Inter_400Regular, Inter_700Bold, SpaceMono_400Regular].map(readFont),
      );
      return { regular, bold, mono, fallbacks: [] };
    },
  };
}
