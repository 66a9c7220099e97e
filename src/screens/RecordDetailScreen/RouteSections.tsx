import type { RouteRecord } from '@lagan/domain/archive/record';
import { withLegMiddles } from '@lagan/domain/geometry/longitudes';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { MiniMap } from '../../map/MiniMap';
import { routeLine } from '../../map/routeLine';
import { LinkedSection } from './LinkedSection';

export function RouteSections({ route }: { route: RouteRecord }) {
  const { t } = useTranslation();
  const { points, period } = route;

  return (
    <>
      <Section title={t('records.course')}>
        <Card>
          <MiniMap
            label={t('records.routeMap')}
            framed={withLegMiddles(points)}
            markers={[]}
            lines={[routeLine(route)]}
          />
          {period !== '' && <ValueRow label={t('records.inUse')} value={period} />}
          <ValueRow label={t('records.start')} value={formatPosition(points[0])} />
          <ValueRow label={t('records.end')} value={formatPosition(points[points.length - 1])} />
        </Card>
      </Section>
      <LinkedSection title={t('records.tradeStories')} records={route.linked} />
    </>
  );
}
