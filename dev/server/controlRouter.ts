import type { Server } from "@chalkline/server/createServer";
import express, { Router } from "express";
import { z } from "zod";
import { faultSchema, type FaultInjector } from "../network/faults";
import type { FakeMailer } from "./fakeMailer";
import type { FakePushSender } from "./fakePushSender";
import { listRoutes } from "./listRoutes";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

interface StandIns {
  fakeMailer: FakeMailer;
  fakePushSender: FakePushSender;
  faultInjector: FaultInjector;
  setClock: (now: Date) => Promise<void>;
}

/** The `/dev` routes, which read and steer the stand-ins from this machine only. */
export const createControlRouter = (
  server: Server,
  { fakeMailer, fakePushSender, faultInjector, setClock }: StandIns,
): Router =>
  Router()
    .use((request, response, next) => {
      if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? ""))
        next();
      else response.sendStatus(403);
    })
    .use(express.json())
    .get("/emails", (request, response) => {
      response.json(
        fakeMailer.sentEmails.filter(({ to }) => to === request.query.to),
      );
    })
    .get("/pushes", (request, response) => {
      response.json(
        fakePushSender.sentPushes.filter(({ to }) => to === request.query.to),
      );
    })
    .get("/routes", (_request, response) => {
      response.json(listRoutes(server.app.router));
    })
    .post("/jobs/:name", async (request, response) => {
      response.json({
        id: await server.context.jobs.send(request.params.name, {}),
      });
    })
    .put("/faults", (request, response) => {
      faultInjector.setFaults(z.array(faultSchema).parse(request.body));
      response.sendStatus(204);
    })
    .put("/clock", async (request, response) => {
      await setClock(
        z.object({ now: z.coerce.date() }).parse(request.body).now,
      );
      response.sendStatus(204);
    });
