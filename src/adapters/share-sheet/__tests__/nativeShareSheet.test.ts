import { Share } from 'react-native';

import { nativeShareSheet } from '../nativeShareSheet';

it('passes the link inside message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await nativeShareSheet.shareMessage('Villa\nhttps://laqta.test/l/1');

  expect(share).toHaveBeenCalledWith({ message: 'Villa\nhttps://laqta.test/l/1' });
});
