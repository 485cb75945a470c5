import type { ReactElement } from 'react';

import { ReportForm } from '../../src/components/report/ReportForm';
import { StationRoute } from '../../src/components/station/StationRoute';

export default function ReportRoute(): ReactElement {
  return <StationRoute Screen={ReportForm} retainsStation />;
}
