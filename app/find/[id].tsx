import type { ReactElement } from 'react';

import { FindForm } from '../../src/components/find/FindForm';
import { StationRoute } from '../../src/components/station/StationRoute';

export default function FindRoute(): ReactElement {
  return <StationRoute Screen={FindForm} retainsStation />;
}
