/* Stands in for Android's fadingEdgeLength, which react-native-web ignores. */
[data-testid='lyrics-list'] {
  mask-image: linear-gradient(transparent, black 10%, black 90%, transparent);
}

/*
 * Android calls onLayout when a view moves, but react-native-web only when it is resized. This
 * resizes each row that an insertion moves, so the reorderable list learns the row's new offset.
 */
[data-testid='reorderable-list'] > div > div:nth-child(even) {
  padding-right: 0.1px;
}

/*
 * A covered screen keeps its layout on Android. With display: none, FlashList would measure every
 * row as 0 px high and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
