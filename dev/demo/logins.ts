export const DEMO_PASSWORD = "plumbmark-demo";

export const DEMO_LOGINS = {
  admin: { email: "admin@example.com", name: "Project admin" },
  supervisor: { email: "supervisor@example.com", name: "Site supervisor" },
  tiler: { email: "contractor@example.com", name: "Tiling foreman" },
  painter: { email: "painter@example.com", name: "Painting foreman" },
  viewer: { email: "viewer@example.com", name: "Client's adviser" },
};
