import { figure, shortDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { rem, textScale } from '../../styles/textSize';
import { Bar } from './Bars';
import { sumOf } from './figures';

const EDGE = { top: 20, bottom: 24, left: 46, right: 16 };
const FONT_SIZE = 12;
const GRID_LINES = 4;
const ROOM_FOR_DATE = 84;
const ROOM_FOR_DIGIT = 8;
const ROOM_FOR_BAR = 9;
const WIDEST_BAR = 40;

/** The smallest round step whose grid lines reach `most`. */
function gridStep(most) {
  const rough = Math.max(1, most / GRID_LINES);
  const power = 10 ** Math.floor(Math.log10(rough));
  return [1, 1.5, 2, 3, 4, 5, 10]
    .map((times) => Math.ceil(times * power))
    .find((step) => step >= rough);
}

function describe(days, { field, label }) {
  const top = days.reduce((best, day) => (day[field] > best[field] ? day : best));
  const most = top[field] > 0 ? `, at most ${figure(top[field])} on ${shortDate(top.date)}` : '';
  return `${label}: ${figure(sumOf(days, field))} in all${most}.`;
}

/** A bar for each of `series`, as `{ field, label, tone?, hollow? }`, on each of `days`. */
export function DayChart({ days, series, height }) {
  const { colors, type } = useUnistyles().theme;
  const [measured, setMeasured] = useState(0);
  // It is drawn for the usual font size, and enlarged as a whole.
  const width = measured / textScale();
  const step = gridStep(Math.max(...days.flatMap((day) => series.map(({ field }) => day[field]))));
  const ground = height - EDGE.bottom;
  const yOf = (value) => ground - (value / (step * GRID_LINES)) * (ground - EDGE.top);
  const slot = Math.max(1, (width - EDGE.left - EDGE.right) / days.length);
  // Where a day has no room for bars side by side, the solid one stands inside the hollow one.
  const abreast = slot < ROOM_FOR_BAR * series.length ? 1 : series.length;
  const pitch = Math.min(WIDEST_BAR, (slot * 0.8) / abreast);
  const datedEvery = Math.ceil(ROOM_FOR_DATE / slot);
  const figured =
    abreast === series.length && pitch >= figure(step * GRID_LINES).length * ROOM_FOR_DIGIT;
  const write = (words, x, y, textAnchor = 'middle') => (
    <Text
      x={x}
      y={y}
      textAnchor={textAnchor}
      fill={colors.textSoft}
      fontFamily={type.tag.fontFamily}
      fontSize={FONT_SIZE}
    >
      {words}
    </Text>
  );

  function drawDay(day, index) {
    const middle = EDGE.left + slot * (index + 0.5);
    const dated = index % datedEvery === 0 && middle + ROOM_FOR_DATE / 2 <= width;
    return (
      <G key={day.date}>
        {series.map(({ field, tone, hollow }, place) => {
          const [x, y] = [middle + pitch * ((place % abreast) - abreast / 2), yOf(day[field])];
          return (
            day[field] > 0 && (
              <G key={field}>
                <Bar
                  x={x + pitch * 0.05}
                  y={y}
                  width={pitch * 0.9}
                  height={ground - y}
                  tone={tone}
                  hollow={hollow}
                />
                {figured && write(figure(day[field]), x + pitch / 2, y - 6)}
              </G>
            )
          );
        })}
        {dated && write(shortDate(day.date), middle, height - 5)}
      </G>
    );
  }

  return (
    <View
      role="img"
      aria-label={series.map((each) => describe(days, each)).join(' ')}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={rem(height)} viewBox={`0 0 ${width} ${height}`}>
        {Array.from({ length: GRID_LINES + 1 }, (_, line) => line * step).map((value) => (
          <G key={value}>
            <Line x1={EDGE.left} x2="100%" y1={yOf(value)} y2={yOf(value)} stroke={colors.border} />
            {write(figure(value), EDGE.left - 8, yOf(value) + 4, 'end')}
          </G>
        ))}
        {width > 0 && days.map(drawDay)}
      </Svg>
    </View>
  );
}
