import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** Draws its children only inside `path`. */
export function ClippedGroup({
  path,
  children,
}: PropsWithChildren<{ path: string }>): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
