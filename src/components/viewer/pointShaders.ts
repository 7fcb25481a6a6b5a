import { HEIGHT_COLORS } from '@/domain/viewer/palette';

// three compiles these as GLSL ES 3.00. They use no extension, texture or render target.

export const POINT_VERTEX_SHADER = /* glsl */ `
  #define HEIGHT_COLOR_COUNT ${HEIGHT_COLORS.length}

  // In view space. Light from the side rakes across the flutes.
  const vec3 LIGHT_DIRECTION = vec3(-0.66, 0.38, 0.65);
  const float AMBIENT_LIGHT = 0.3;
  const float DIFFUSE_LIGHT = 0.72;
  const float FAR_SIDE_BRIGHTNESS = 0.42;
  const float FOREGROUND_BRIGHTNESS = 0.3;
  const float STEM_POINT_DIAMETER_M = 0.017;
  const float OTHER_POINT_DIAMETER_M = 0.009;

  attribute vec3 scanColor;
  uniform vec3 heightColors[HEIGHT_COLOR_COUNT];
  uniform float topHeightM;
  uniform float scanColorWeight;
  uniform float canvasHeightPx;
  uniform float minPointSizePx;
  uniform float maxPointSizePx;
  varying vec3 pointColor;

  // The square root gives more of the ramp to the lower stem.
  vec3 getHeightColor() {
    float fraction = sqrt(clamp(position.z / topHeightM, 0.0, 1.0));
    float rampPosition = fraction * float(HEIGHT_COLOR_COUNT - 1);
    vec3 color = heightColors[0];
    for (int index = 1; index < HEIGHT_COLOR_COUNT; index++) {
      color = mix(color, heightColors[index], clamp(rampPosition - float(index - 1), 0.0, 1.0));
    }
    return color;
  }

  // The ground's normal is nearly vertical, and the crown has none.
  bool isOnStem() {
    return length(normal.xy) > 0.3;
  }

  // Without it, a dense crown in height colours is a flat silhouette.
  float getPseudoRandomBrightness() {
    return mix(0.45, 1.0, fract(dot(position, vec3(127.1, 311.7, 74.7))));
  }

  float getLighting(vec3 viewPosition) {
    if (!isOnStem()) return mix(getPseudoRandomBrightness(), 1.0, scanColorWeight);
    vec3 viewNormal = normalize(normalMatrix * normal);
    vec3 frontNormal = faceforward(viewNormal, viewPosition, viewNormal);
    return AMBIENT_LIGHT + DIFFUSE_LIGHT * max(dot(frontNormal, LIGHT_DIRECTION), 0.0);
  }

  // Dims what lies behind the stem or far in front of it, relative to the viewing distance.
  float getDepthCue(vec3 viewPosition) {
    float depthBehindStemM = -(mat3(modelViewMatrix) * vec3(position.xy, 0.0)).z;
    float relativeDepth = depthBehindStemM / -viewPosition.z;
    return mix(1.0, FAR_SIDE_BRIGHTNESS, smoothstep(-0.04, 0.1, relativeDepth))
      * mix(1.0, FOREGROUND_BRIGHTNESS, smoothstep(0.2, 0.7, -relativeDepth));
  }

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vec3 baseColor = mix(getHeightColor(), scanColor, scanColorWeight);
    pointColor = baseColor * getLighting(viewPosition.xyz) * getDepthCue(viewPosition.xyz);

    float pixelsPerMetre = 0.5 * canvasHeightPx * projectionMatrix[1][1] / -viewPosition.z;
    float diameterM = isOnStem() ? STEM_POINT_DIAMETER_M : OTHER_POINT_DIAMETER_M;
    gl_PointSize = clamp(diameterM * pixelsPerMetre, minPointSizePx, maxPointSizePx);
    gl_Position = projectionMatrix * viewPosition;
  }
`;

export const POINT_FRAGMENT_SHADER = /* glsl */ `
  varying vec3 pointColor;

  void main() {
    if (length(gl_PointCoord - 0.5) > 0.5) discard;
    gl_FragColor = vec4(pointColor, 1.0);
  }
`;
