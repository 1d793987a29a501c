import { useTranslation } from 'react-i18next';

import { radii } from '@theme';

import { Card, Skeleton } from '../ui';
import SensorGrid from './SensorGrid';

const SensorSkeleton = ({ cardCount }) => {
  const { t } = useTranslation();
  return (
    <SensorGrid accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Skeleton width="55%" />
          <Skeleton width="70%" height={34} />
          <Skeleton height={34} />
          <Skeleton width="80%" height={26} radius={radii.pill} />
        </Card>
      ))}
    </SensorGrid>
  );
};

export default SensorSkeleton;
