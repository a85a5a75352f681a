import { Dimensions } from 'react-native';

/** A browser reports no system text size, so the page's `data-font-scale` stands in for it at each resize. */
export const followTextSize = () =>
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
