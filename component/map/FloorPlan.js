import {
  MAX_ZOOM,
  enlarged,
  fitInside,
  nearestTo,
  pointOn,
  typicalSpacing,
} from '@hereabouts/domain/floorMap';
import { Image } from 'expo-image';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { usePanZoom } from '../../hooks/usePanZoom';
import { TARGET } from '../../styles/theme';
import { IconButton } from '../common/Button';
import { Spinner } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Placeholder } from '../common/Placeholder';
import { PlainView } from '../common/PlainView';
import { CentredOn, IN_CORNER } from './CentredOn';

const ZOOM_STEP = 2;
const UNMEASURED = { width: 1, height: 1 };
const FROM_CORNER = { ...IN_CORNER, transformOrigin: 'left top' };

/**
 * An image that fills its parent and can be pinched, panned and zoomed. Give it a `key` per image.
 * Each of `markers` and `captions` is `{ id, x, y }` in fractions, and is drawn centred there, at a
 * size that ignores the zoom, by `renderMarker` or `renderCaption`. `renderLayer` covers the whole
 * image, under the markers. All three get `{ drawn, scale, spacing }`: the size of the image as
 * zoomed, the zoom, and the usual distance between markers. So does `scaleMarker`, which gives a
 * factor: scaling hundreds of markers at each zoom is far cheaper than drawing them again.
 * `onPressPoint(spot, { marker, spacing, zoomThere })` gets fractions, and any marker within reach.
 * `markerGroup` holds props for the view around the markers.
 */
export function FloorPlan({
  image,
  label,
  markers,
  markerGroup,
  renderMarker,
  scaleMarker,
  captions = [],
  renderCaption,
  renderLayer,
  onPressPoint,
  toolbar,
}) {
  const [frame, setFrame] = useState(UNMEASURED);
  const [imageSize, setImageSize] = useState(UNMEASURED);
  const [failed, setFailed] = useState(false);
  const fitted = fitInside(imageSize, frame);
  const ready = useDeferredValue(frame !== UNMEASURED && imageSize !== UNMEASURED);
  const fittedSpacing = typicalSpacing(markers, fitted);
  const spacingAt = ({ width }) => (fittedSpacing * width) / fitted.width;

  const { gesture, style, scale, zoomBy } = usePanZoom(fitted, frame, (spot, drawn, zoomThere) => {
    const { marker, distance } = nearestTo(spot, markers, drawn);
    onPressPoint?.(spot, {
      marker: distance <= TARGET / 2 ? marker : undefined,
      spacing: spacingAt(drawn),
      zoomThere,
    });
  });
  const drawn = enlarged(fitted, scale);
  const measures = { drawn, scale, spacing: spacingAt(drawn) };
  const place = (items, render, scaleOf) =>
    items.map((item) => (
      <CentredOn key={item.id} point={pointOn(item, drawn)} scale={scaleOf?.(item, measures)}>
        {render(item, measures)}
      </CentredOn>
    ));

  // A screen that is out of sight in a browser measures nothing.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setFrame({ width: layout.width, height: layout.height });

  return (
    <Stack fill gap={6}>
      <Row gap={6}>
        <Stack fill>{toolbar}</Stack>
        <IconButton
          label="Zoom out"
          icon="remove"
          disabled={scale <= 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          icon="add"
          disabled={scale >= MAX_ZOOM}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
      {failed ? (
        <Placeholder
          icon="map-outline"
          tone="danger"
          title="The floor plan didn't load"
          action={{ label: 'Try again', icon: 'refresh', onPress: () => setFailed(false) }}
        />
      ) : (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={measure} style={styles.frame}>
            <Animated.View style={[FROM_CORNER, fitted, style]}>
              <Image
                source={image}
                accessibilityLabel={label}
                allowDownscaling={false}
                draggable={false}
                onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
                onError={() => setFailed(true)}
                style={fitted}
              />
              {ready && (
                <PlainView
                  {...markerGroup}
                  style={{ ...FROM_CORNER, ...drawn, transform: [{ scale: 1 / scale }] }}
                >
                  {place(captions, renderCaption)}
                  {renderLayer?.(measures)}
                  {place(markers, renderMarker, scaleMarker)}
                </PlainView>
              )}
            </Animated.View>
            {!ready && <Spinner size="large" />}
          </View>
        </GestureDetector>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.control,
  },
}));
