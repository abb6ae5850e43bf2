import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

export function registerHealthRoutes(api: Api, { stores }: Dependencies): void {
  api.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Check that the server reaches its database' } },
    async () => {
      await stores.content.getVersion();
      return { status: 'ok' };
    },
  );

  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'Get this document' } }, () =>
    api.swagger(),
  );
}
