import { renderInHost } from '@/components/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { Label } from '@/components';
import { Failure } from '@/domain/failure';
import { ErrorBoundary } from './ErrorBoundary';

const CRASHED = 'This screen stopped working';
const onCrash = jest.fn();
let fault;

function Page() {
  if (fault) throw fault;
  return <Label>Library</Label>;
}

const show = () =>
  renderInHost(
    <ErrorBoundary onCrash={onCrash}>
      <Page />
    </ErrorBoundary>,
  );
const retry = () => fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

beforeEach(() => {
  onCrash.mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('a crash is reported with its cause, and Retry brings the screen back', async () => {
  fault = new Failure('storageFull');
  await show();
  expect(screen.getByText(CRASHED)).toBeTruthy();
  expect(screen.getByRole('alert')).toHaveTextContent(/Not enough storage/);
  expect(onCrash).toHaveBeenCalledTimes(1);

  fault = null;
  await retry();
  expect(screen.getByText('Library')).toBeTruthy();
  expect(screen.queryByText(CRASHED)).toBeNull();
  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('a crash that comes back after Retry is caught again', async () => {
  fault = new TypeError('undefined is not a function');
  await show();
  await retry();
  expect(screen.getByText(CRASHED)).toBeTruthy();
  expect(onCrash).toHaveBeenCalledTimes(2);
});
