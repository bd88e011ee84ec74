// First, so that the pages' own styles override these.
import "./styles/base.css";
import "./styles/controls.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { I18nextProvider } from "react-i18next";
import { RouterProvider } from "react-router-dom";
import { router } from "./router";
import { i18n } from "./services/language";
import { installTheme } from "./services/theme";

installTheme();

const container = document.getElementById("root");
if (!container) throw new Error("index.html has no element with id root");

createRoot(container).render(
  <StrictMode>
    <I18nextProvider i18n={i18n}>
      <RouterProvider router={router} />
    </I18nextProvider>
  </StrictMode>,
);
