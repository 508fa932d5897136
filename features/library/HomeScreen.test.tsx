import { renderInHost } from '@/components/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppContext } from '@/context/AppContext';
import { Failure } from '@/domain/failure';
import { launch, photo, settle } from '@/stores/testing/session';
import { HomeScreen } from './HomeScreen';

jest.mock('@/context/input', () => ({ DropZone: ({ children }) => children }));
jest.mock('@react-navigation/native', () => ({
  NavigationContainerRefContext: require('react').createContext(undefined),
  useIsFocused: () => true,
  useNavigation: () => ({}),
}));
jest.mock('./ProjectGrid', () => ({ ProjectGrid: () => null }));

const DENIED = 'Camera access is off. Allow it in Settings to take a photo.';
const photos = { takePhoto: jest.fn(), openSystemSettings: jest.fn() };
let app;

async function press(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launch();
  Object.assign(app.services, { photos });
  await renderInHost(
    <AppContext value={app}>
      <HomeScreen />
    </AppContext>,
  );
});

test('a denied camera is explained, with a way to Settings, until a photo is taken', async () => {
  expect(screen.queryByText(DENIED)).toBeNull();
  photos.takePhoto.mockRejectedValueOnce(new Failure('cameraDenied'));
  await press('Take photo');
  expect(screen.getByText(DENIED)).toBeTruthy();
  expect(screen.queryByTestId('toast')).toBeNull();
  await press('Open Settings');
  expect(photos.openSystemSettings).toHaveBeenCalledTimes(1);

  photos.takePhoto.mockResolvedValueOnce(await photo());
  await press('Take photo');
  await screen.findByText('1 project', {}, { timeout: 20_000 });
  expect(screen.queryByText(DENIED)).toBeNull();
});

test('another camera failure is not blamed on the permission', async () => {
  photos.takePhoto.mockRejectedValueOnce(new Failure('storageFull'));
  await press('Take photo');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Not enough storage/);
  expect(screen.queryByText(DENIED)).toBeNull();
});
