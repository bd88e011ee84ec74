import { Router } from "express";
import type { ServerContext } from "../../context";
import { createReportHandlers } from "./handlers";

export const createReportsRouter = (context: ServerContext): Router => {
  const handlers = createReportHandlers(context);
  return Router()
    .get("/projects/:id/reports", handlers.listReports)
    .post("/projects/:id/reports", handlers.createReport)
    .get("/reports/:id", handlers.getReport)
    .patch("/reports/:id", handlers.updateReport)
    .delete("/reports/:id", handlers.deleteReport)
    .post("/reports/:id/pdf", handlers.renderReport)
    .post("/reports/:id/issue", handlers.issueReport);
};
