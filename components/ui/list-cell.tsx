import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` that sends layout events only to the current handler. A FlashList
 * handler is bound to a row index, and throws if the list has shrunk before its event arrives.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps & { ref?: Ref<View> }): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
