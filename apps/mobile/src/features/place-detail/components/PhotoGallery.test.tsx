import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { buildPhotoRefs } from '../../../../test/factories';
import { countPhotoPlaceholders, getOpenedUrls, getPhotoUris } from '../../../../test/queries';
import { renderPlace } from '../../../../test/renderPlace';

describe('carousel', () => {
  it('requests only the current and the adjacent photo', async () => {
    await renderPlace({ photoRefs: buildPhotoRefs(9) }, { isPremium: true });

    expect(getPhotoUris()).toEqual(['https://api.example/photo-1', 'https://api.example/photo-2']);
  });

  it('shows a placeholder and requests nothing without photos', async () => {
    await renderPlace({ photoRefs: [] });

    expect(countPhotoPlaceholders()).toBe(1);
    expect(getPhotoUris()).toEqual([]);
  });

  it('replaces a failed photo with a placeholder', async () => {
    await renderPlace({ photoRefs: buildPhotoRefs(1) });

    fireEvent(screen.getByTestId('photo', { includeHiddenElements: true }), 'error', {
      nativeEvent: { error: 'HTTP 404' },
    });

    expect(countPhotoPlaceholders()).toBe(1);
  });
});

describe('gallery', () => {
  const url = '/place/place-1/gallery?photoIndex=3';

  it('requests only the current and the adjacent photos', async () => {
    await renderPlace({ photoRefs: buildPhotoRefs(9) }, { url, isPremium: true });

    expect(getPhotoUris()).toEqual(
      [3, 4, 5].map((position) => `https://api.example/photo-${position}`),
    );
  });

  it('pages with buttons and announces the position', async () => {
    const { services } = await renderPlace({ photoRefs: buildPhotoRefs(3) });
    await pressButton('Open photo 1 of 3');

    await pressButton('Next photo');

    expect(services.screenReader.announceMessage).toHaveBeenLastCalledWith('Photo 2 of 3');
  });

  it.each([
    ['Photo by Test Author', 'https://maps.example/author'],
    ['View source', 'https://maps.example/photo'],
  ])('links "%s" to %s', async (linkName, expectedUrl) => {
    const attribution = {
      authors: [{ name: 'Test Author', url: 'https://maps.example/author' }],
      sourceUrl: 'https://maps.example/photo',
    };
    await renderPlace({ photoRefs: buildPhotoRefs(1), photoAttributions: [attribution] });
    await pressButton('Open photo 1 of 1');

    await pressControl('link', linkName);

    expect(getOpenedUrls()).toEqual([expectedUrl]);
  });

  it('leads from the fourth photo to the Paywall on the free tier', async () => {
    await renderPlace({ photoRefs: buildPhotoRefs(9) }, { url });

    await pressButton('Next photo');
    await pressButton('Unlock 5 more photos');

    expect(screen.getByText('The free plan shows the first 4 photos.')).toBeVisible();
  });

  it('has no unlock tile for exactly four photos', async () => {
    await renderPlace({ photoRefs: buildPhotoRefs(4) }, { url });

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});
