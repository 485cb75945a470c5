import type { Page } from '@playwright/test';

import type { PreviewSettings } from '../../../dev/preview/previewSettings';
import type { AppDriver } from './appDriver';
import type { FeedServer } from './feedServer';

export interface ScenarioContext extends AppDriver {
  page: Page;
  feedServer: FeedServer;
  updateSettings(settings: Partial<PreviewSettings>): Promise<void>;
  /** Called once the screen shows the state that `name` describes. */
  capture(name: string): Promise<void>;
}
