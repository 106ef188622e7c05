import { render, screen } from '@testing-library/react-native';
import { Image, Rect, Svg } from 'react-native-svg';
import { createSvgNode, type SvgNode } from '../domain/svg';
import { ImageUriProvider } from './ImageUriProvider';
import { SvgTree } from './SvgTree';

const IMAGE_NODE = createSvgNode('image', { href: '/media/s101.png', width: 10, height: 10 });

function Picture({
  nodes,
  resolveUri = String,
}: {
  nodes: SvgNode[];
  resolveUri?: (reference: string) => string;
}) {
  return (
    <ImageUriProvider value={resolveUri}>
      <Svg>
        <SvgTree nodes={nodes} />
      </Svg>
    </ImageUriProvider>
  );
}

function getNativeProps(componentName: string) {
  return screen.root.find(element => element.type === componentName).props;
}

test('resolves an image reference to a device URI', () => {
  render(<Picture nodes={[IMAGE_NODE]} resolveUri={reference => `file://${reference}`} />);
  expect(getNativeProps('RNSVGImage').src.uri).toBe('file:///media/s101.png');
});

test('passes gradient stops to the native gradient', () => {
  const stops = [0, 1].map(offset => createSvgNode('stop', { offset, stopColor: '#FFFFFF' }));
  render(<Picture nodes={[createSvgNode('linearGradient', { id: 'light' }, stops)]} />);
  expect(getNativeProps('RNSVGLinearGradient').gradient).toEqual([0, -1, 1, -1]);
});

test('does not render a node again while it keeps its identity', () => {
  const resolveUri = jest.fn(String);
  render(<Picture nodes={[IMAGE_NODE]} resolveUri={resolveUri} />);
  screen.rerender(<Picture nodes={[IMAGE_NODE, createSvgNode('rect')]} resolveUri={resolveUri} />);
  expect(resolveUri).toHaveBeenCalledTimes(1);
});

test('clips by the nonzero rule, for which Android reads the clip path at each draw', () => {
  const nonzeroRule = 1;
  render(<Picture nodes={[createSvgNode('path', { d: 'M0 0h9v9z', clipPath: 'url(#top)' })]} />);
  expect(getNativeProps('RNSVGPath').clipRule).toBe(nonzeroRule);
});

test('replaces the native view of a node that loses an attribute', () => {
  const { rerender } = render(
    <Picture nodes={[createSvgNode('rect', { strokeDasharray: '4 2' })]} />,
  );
  const dashedRect = screen.UNSAFE_getByType(Rect).instance;
  rerender(<Picture nodes={[createSvgNode('rect', { strokeDasharray: undefined })]} />);
  expect(screen.UNSAFE_getByType(Rect).instance === dashedRect).toBe(false);
});

test('keeps the native view of a node whose values change', () => {
  const { rerender } = render(<Picture nodes={[createSvgNode('rect', { x: 1 })]} />);
  const firstRect = screen.UNSAFE_getByType(Rect).instance;
  rerender(<Picture nodes={[createSvgNode('rect', { x: 2 })]} />);
  expect(screen.UNSAFE_getByType(Rect).instance === firstRect).toBe(true);
});

test('replaces the native view of an image whose URI changes', () => {
  const { rerender } = render(<Picture nodes={[IMAGE_NODE]} />);
  const firstImage = screen.UNSAFE_getByType(Image).instance;
  rerender(<Picture nodes={[IMAGE_NODE]} resolveUri={reference => `file://${reference}`} />);
  expect(screen.UNSAFE_getByType(Image).instance === firstImage).toBe(false);
});
