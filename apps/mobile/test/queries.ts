import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

type RenderedElement = typeof screen.root;

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getListIndex({ props, parent }: RenderedElement): number {
  if (typeof props.index === 'number') {
    return props.index;
  }
  return parent ? getListIndex(parent) : 0;
}

/** Returns, in screen order, the title of each row whose accessible name matches `name`. */
export function getRowTitles(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((row) => String(row.props.accessibilityLabel).replace(/,.*/, ''));
}

export function getPhotoUris(): string[] {
  return screen
    .queryAllByTestId('photo', { includeHiddenElements: true })
    .flatMap((photo) => photo.props.source as { uri: string }[])
    .map(({ uri }) => uri);
}

export function countPhotoPlaceholders(): number {
  return screen.queryAllByTestId('photo-placeholder', { includeHiddenElements: true }).length;
}

export function getOpenedUrls(): string[] {
  return jest.mocked(Linking).openURL.mock.calls.flat();
}
