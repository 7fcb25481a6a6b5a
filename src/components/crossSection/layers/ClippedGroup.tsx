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
        {/* Android caches a ClipPath's shape and misses changes to its child; the key remounts it. */}
        <ClipPath key={path} id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
