import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/workspace/",
  plugins: [react()],
  build: { sourcemap: true },
  resolve: { tsconfigPaths: true },
});
