import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';

export const fontFiles = { Figtree: Figtree_400Regular, FigtreeSemiBold: Figtree_600SemiBold };

export const fonts = { regular: 'Figtree', strong: 'FigtreeSemiBold' } satisfies Record<
  string,
  keyof typeof fontFiles
>;
