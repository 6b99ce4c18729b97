import { act, renderHook } from '@testing-library/react-native';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import { useFooterPlacement } from '@/components/layout/useFooterPlacement';

import { setFontScale } from '../../../__integration__/support/window';

function getIsPinned({ fontScale, heightRatio }: { fontScale: number; heightRatio: number }) {
  setFontScale(fontScale);
  const layout = { height: Dimensions.get('window').height * heightRatio };
  const { result } = renderHook(useFooterPlacement);
  act(() => result.current.measureFooter({ nativeEvent: { layout } } as LayoutChangeEvent));
  return result.current.isPinned;
}

it('pins a tall footer at the normal text size', () => {
  expect(getIsPinned({ fontScale: 1, heightRatio: 0.5 })).toBe(true);
});

it('pins a short footer with large text', () => {
  expect(getIsPinned({ fontScale: 2, heightRatio: 0.3 })).toBe(true);
});

it('lets a tall footer scroll with large text', () => {
  expect(getIsPinned({ fontScale: 2, heightRatio: 0.5 })).toBe(false);
});
