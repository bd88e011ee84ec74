import { fileURLToPath } from "node:url";
import express, { Router } from "express";

/** Serves the built web workspace; any other path gets its `index.html`. */
export const createWorkspaceRouter = (buildDirectory: URL): Router => {
  const root = fileURLToPath(buildDirectory);
  return Router()
    .use(
      "/assets",
      express.static(`${root}/assets`, {
        immutable: true,
        maxAge: "1y",
        fallthrough: false,
      }),
    )
    .use(express.static(root))
    .get("/{*path}", (_request, response) => {
      response.sendFile("index.html", { root });
    });
};
