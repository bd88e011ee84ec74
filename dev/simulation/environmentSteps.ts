import { addMember } from "../testing/projects";
import type { EnvironmentStep } from "./steps";
import type { World } from "./world";

const setMembership = async (
  { team, removedRoles }: World,
  { role, newRole }: Extract<EnvironmentStep, { type: "setMembership" }>,
): Promise<void> => {
  if (newRole === null) {
    await team.removeMember(role);
    removedRoles.add(role);
  } else if (removedRoles.delete(role)) {
    await addMember(team.manager, team.project.id, team[role], newRole);
  } else {
    await team.changeRole(role, newRole);
  }
};

export const runEnvironmentStep = async (
  world: World,
  step: EnvironmentStep,
): Promise<void> => {
  const phone = world.phones[step.role];
  const { device } = phone;
  switch (step.type) {
    case "syncPhone":
      await phone.client.syncNow();
      return;
    case "injectFault":
      device.link.setFaults([step.fault]);
      return;
    case "setOnline":
      device.setOnline(step.isOnline);
      phone.client.socket.connect();
      return;
    case "restartPhone":
      await phone.restart();
      phone.client.socket.connect();
      return;
    case "skewClock":
      device.clockOffsetMs = step.offsetMs;
      return;
    case "setStorageFull":
      device.storage.isFull = step.isFull;
      return;
    case "setMembership":
      return setMembership(world, step);
    case "restartServer":
      return world.server.restart();
  }
};
