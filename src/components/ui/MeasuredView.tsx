import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders its children once its own size is known, for drawings laid out in points. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
