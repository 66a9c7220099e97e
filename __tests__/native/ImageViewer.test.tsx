import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Image, Modal, Text, VirtualizedList } from 'react-native';
import { ImageViewer } from '../../src/native/ImageViewer';

jest.useFakeTimers();
jest
  .spyOn(Image, 'getSizeWithHeaders')
  .mockImplementation((_uri, _headers, onSize) => onSize(400, 300));

function viewer(onClose = () => {}) {
  return (
    <ImageViewer
      uris={['file:///bow.jpg', 'file:///keel.jpg', 'file:///stern.jpg']}
      initialIndex={1}
      renderHeader={index => <Text>Header {index}</Text>}
      renderFooter={index => <Text>Footer {index}</Text>}
      onClose={onClose}
    />
  );
}

test('opens on the chosen file', async () => {
  await renderAsync(viewer());

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///keel.jpg' });
});

test.each(['Header', 'Footer'])("the app's %s follows a swipe", async part => {
  await renderAsync(viewer());

  fireEvent(screen.UNSAFE_getByType(VirtualizedList), 'momentumScrollEnd', {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('screen').width } },
  });

  expect(screen.getByText(`${part} 2`)).toBeOnTheScreen();
});

test('the header stays mounted through a new render', async () => {
  await renderAsync(viewer());
  const header = screen.getByText('Header 1');

  await screen.rerenderAsync(viewer());

  expect(header).toBeOnTheScreen();
});

test("the system's back action closes it", async () => {
  const onClose = jest.fn();
  await renderAsync(viewer(onClose));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
