import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MapCanvas, MapViewProvider } from '@/components/MapCanvas';

test('renders the provided map implementation with its props', () => {
  const LabelMap = ({ accessibilityLabel }) => <Text>{accessibilityLabel}</Text>;

  render(
    <MapViewProvider value={LabelMap}>
      <MapCanvas accessibilityLabel="Stops near you" fitCoordinates={[]} />
    </MapViewProvider>,
  );

  expect(screen.getByText('Stops near you')).toBeOnTheScreen();
});
