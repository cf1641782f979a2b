import { BREW_METHODS } from '@coffee-guide/domain/brewing/brewMethods';
import { brewMethod } from '@coffee-guide/domain/brewing/schema';
import { listOf } from '@coffee-guide/domain/common/fields';

export default async function methodRoutes(app) {
  app.get(
    '/methods',
    { config: { public: true }, schema: { response: { 200: listOf(brewMethod) } } },
    async () => ({ items: BREW_METHODS, next: null }),
  );
}
