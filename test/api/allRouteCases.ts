import type { RouteCases } from './routeCase';

const modules = import.meta.glob<RouteCases>('./routeCases/*.ts', { eager: true, import: 'routeCases' });

export const ALL_ROUTE_CASES = Object.values(modules)
  .flatMap(routeCases => Object.entries(routeCases))
  .map(([route, { access, prepareRequest }]) => {
    const [method, path] = route.split(' ');
    return {
      route,
      method,
      access,
      prepareRequest: async owner => ({ url: path, ...(await prepareRequest?.(owner)) }),
    };
  });
