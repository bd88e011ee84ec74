import type { Router } from "express";

/** Returns each route under `router` as, for example, "GET /notes/:id/versions". */
export const listRoutes = (router: Router): string[] =>
  router.stack.flatMap(({ route, handle }) => {
    if (route)
      return [
        ...new Set(
          route.stack.map(
            ({ method }) => `${method.toUpperCase()} ${route.path}`,
          ),
        ),
      ];
    return "stack" in handle ? listRoutes(handle as Router) : [];
  });
