import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { shareSheet } from '../system/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error) => error instanceof Error && 'code' in error,
}));

const PDF = { path: '/cache/Счёт #2 100%.pdf', mimeType: 'application/pdf' };
const PDF_URI = 'file:///cache/%D0%A1%D1%87%D1%91%D1%82%20%232%20100%25.pdf';

function createError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => jest.resetAllMocks());

it('shares text alone', async () => {
  await shareSheet.share('tea', []);
  expect(Share.open).toHaveBeenCalledWith({ message: 'tea', failOnCancel: false });
});

it('shares one file as url, with its type', async () => {
  await shareSheet.share('tea', [PDF]);
  expect(Share.open).toHaveBeenCalledWith({
    message: 'tea',
    url: PDF_URI,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('shares several files as urls', async () => {
  await shareSheet.share('tea', [PDF, { path: '/cache/a%20b.txt', mimeType: 'text/plain' }]);
  expect(Share.open).toHaveBeenCalledWith({
    message: 'tea',
    urls: [PDF_URI, 'file:///cache/a%2520b.txt'],
    failOnCancel: false,
  });
});

it('omits empty text', async () => {
  await shareSheet.share('', [PDF]);
  expect(Share.open.mock.lastCall[0].message).toBeUndefined();
});

it('opens a file in the viewer by its encoded URI', async () => {
  await shareSheet.openFile(PDF);
  expect(viewDocument).toHaveBeenCalledWith({ uri: PDF_URI, mimeType: 'application/pdf' });
});

it('shares a file that no viewer can open', async () => {
  viewDocument.mockRejectedValue(createError('UNABLE_TO_OPEN_FILE_TYPE'));
  await shareSheet.openFile(PDF);
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: PDF_URI }));
});

it('rejects on any other viewer failure', async () => {
  viewDocument.mockRejectedValue(createError('NULL_PRESENTER'));
  await expect(shareSheet.openFile(PDF)).rejects.toThrow('NULL_PRESENTER');
});
