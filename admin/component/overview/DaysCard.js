import { figure, shortDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { AppText } from '../../../component/common/AppText';
import { Card } from '../../../component/common/Card';
import { TitledSection } from '../../../component/common/TitledSection';
import { Table } from '../common/Table';
import { Legend } from './Bars';
import { DayChart } from './DayChart';
import { sumOf } from './figures';

/** A chart by day, which can be swapped for its figures. `empty` stands in when all are zero. */
export function DaysCard({ title, days, series, height, empty }) {
  const [asTable, setAsTable] = useState(false);
  if (series.every(({ field }) => sumOf(days, field) === 0)) {
    return (
      <TitledSection title={title}>
        <Card>
          <AppText color="textSoft">{empty}</AppText>
        </Card>
      </TitledSection>
    );
  }
  const label = asTable ? 'Show chart' : 'Show table';
  const columns = [
    { title: 'Day', cell: ({ date }) => shortDate(date) },
    ...series.map((each) => ({ title: each.label, cell: (day) => figure(day[each.field]) })),
  ];
  return (
    <TitledSection
      title={title}
      link={{ label, spoken: `${label}: ${title}`, onPress: () => setAsTable(!asTable) }}
    >
      {asTable ? (
        <Table
          label={title}
          columns={columns}
          rows={days.map((day) => ({ ...day, id: day.date }))}
        />
      ) : (
        <Card>
          {series.length > 1 && <Legend series={series} />}
          <DayChart days={days} series={series} height={height} />
        </Card>
      )}
    </TitledSection>
  );
}
