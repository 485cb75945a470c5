import type { ReactElement } from 'react';

import { StationDetail } from '../../src/components/detail/StationDetail';
import { StationRoute } from '../../src/components/station/StationRoute';

export default function StationDetailRoute(): ReactElement {
  return <StationRoute Screen={StationDetail} />;
}
