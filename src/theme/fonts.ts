import figtreeBold from '../../assets/fonts/Figtree-Bold.ttf';
import figtreeExtraBold from '../../assets/fonts/Figtree-ExtraBold.ttf';
import figtreeMedium from '../../assets/fonts/Figtree-Medium.ttf';
import figtreeRegular from '../../assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBold from '../../assets/fonts/Figtree-SemiBold.ttf';

/** One font family per weight, because Android ignores fontWeight for fonts loaded at run time. */
export const FONT_ASSETS = {
  'Figtree-Regular': figtreeRegular,
  'Figtree-Medium': figtreeMedium,
  'Figtree-SemiBold': figtreeSemiBold,
  'Figtree-Bold': figtreeBold,
  'Figtree-ExtraBold': figtreeExtraBold,
};
