/* Stands in for Android's fadingEdgeLength, which react-native-web ignores. */
[data-testid='lyrics-list'] {
  mask-image: linear-gradient(transparent, black 20%, black 80%, transparent);
}
