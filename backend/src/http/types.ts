import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Config } from '../config';
import type { Repositories } from '../repositories';

export type RouteContext = { repositories: Repositories; config: Config; getNow: () => Date };

export type RoutePlugin = FastifyPluginCallbackZod<RouteContext>;
