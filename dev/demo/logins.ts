import type { Role } from "@chalkline/common/schemas/records/projects";

export const DEMO_PASSWORD = "chalkline-demo";

export const DEMO_LOGINS: Record<Role, { email: string; displayName: string }> =
  {
    manager: { email: "manager@chalkline.test", displayName: "Marta Okafor" },
    inspector: {
      email: "inspector@chalkline.test",
      displayName: "Iván Lindqvist",
    },
    responsible: {
      email: "responsible@chalkline.test",
      displayName: "Rosa Bianchi",
    },
  };
