import type { Dependencies } from './dependencies';
import { registerAccountRoutes } from './features/accounts/accountRoutes';
import { registerModerationRoutes } from './features/community/moderationRoutes';
import { registerPostRoutes } from './features/community/postRoutes';
import { registerContentRoutes } from './features/content/contentRoutes';
import { registerDeletionRoutes } from './features/deletion/deletionRoutes';
import { registerExportRoutes } from './features/export/exportRoutes';
import { registerFindingRoutes } from './features/findings/findingRoutes';
import { registerHealthRoutes } from './features/health/healthRoutes';
import { registerLicenceRoutes } from './features/licences/licenceRoutes';
import { registerPasswordResetRoutes } from './features/passwordResets/passwordResetRoutes';
import { registerRecordRoutes } from './features/records/recordRoutes';
import { registerSyncRoutes } from './features/records/syncRoutes';
import { registerSessionRoutes } from './features/sessions/sessionRoutes';
import { registerSharePageRoutes } from './features/shares/sharePageRoutes';
import { registerShareRoutes } from './features/shares/shareRoutes';
import { registerSummaryRoutes } from './features/summary/summaryRoutes';
import type { Api } from './http/api';

export function registerRoutes(api: Api, dependencies: Dependencies): void {
  registerAccountRoutes(api, dependencies);
  registerContentRoutes(api, dependencies);
  registerDeletionRoutes(api, dependencies);
  registerExportRoutes(api, dependencies);
  registerFindingRoutes(api, dependencies);
  registerHealthRoutes(api, dependencies);
  registerLicenceRoutes(api, dependencies);
  registerModerationRoutes(api, dependencies);
  registerPasswordResetRoutes(api, dependencies);
  registerPostRoutes(api, dependencies);
  registerRecordRoutes(api, dependencies);
  registerSessionRoutes(api, dependencies);
  registerSharePageRoutes(api, dependencies);
  registerShareRoutes(api, dependencies);
  registerSummaryRoutes(api, dependencies);
  registerSyncRoutes(api, dependencies);
}
