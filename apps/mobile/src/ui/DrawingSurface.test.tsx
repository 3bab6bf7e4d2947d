import { fireEvent, render, screen } from '@testing-library/react-native';
import { DrawingSurface } from './DrawingSurface.tsx';

it('keeps a stroke on the edge when the finger moves onto the view below', async () => {
  const onStrokeMove = jest.fn();
  await render(
    <DrawingSurface
      label="Surface"
      size={{ width: 200, height: 100 }}
      onStrokeStart={jest.fn()}
      onStrokeMove={onStrokeMove}
    />,
  );
  const surface = screen.getByLabelText('Surface');

  await fireEvent(surface, 'responderGrant', {
    nativeEvent: { pageX: 116, pageY: 590, locationX: 100, locationY: 90 },
  });
  await fireEvent(surface, 'responderMove', {
    nativeEvent: { pageX: 116, pageY: 620, locationX: 8, locationY: 4 },
  });

  expect(onStrokeMove).toHaveBeenCalledWith([0.5, 1]);
});
