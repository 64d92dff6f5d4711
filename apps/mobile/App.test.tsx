import { fireEvent, screen } from '@testing-library/react-native';
import { openAppAs } from '@/testing/app';

test('opens', async () => {
  await openAppAs('admin');
  fireEvent.press(screen.getByText('More'));
  await screen.findByText('Sign out');
});
