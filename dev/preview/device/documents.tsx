import type { Documents } from "@plumbmark/mobile/src/device";
import { createRoot } from "react-dom/client";
import { ShareSheet } from "../views/ShareSheet";
import { chooseFiles } from "./chooseFiles";
import type { Disk } from "./disk";

const fileNameOf = (path: string): string => path.slice(path.lastIndexOf("/") + 1);

/** A page can't make a PDF by itself, so a "PDF" here holds the HTML for the browser to print. */
export function browserDocuments(disk: Disk): Documents {
  return {
    async pick({ multiple }) {
      const chosen = await chooseFiles({ multiple });
      return Promise.all(
        chosen.map(async (file) => ({
          uri: await disk.cache(file),
          name: file.name,
          size: file.size,
        })),
      );
    },
    printPdf(html, margin) {
      const pageStyle = `<style>
        @page { size: A4; margin: ${margin}pt }
        @media screen { html { padding: ${margin}pt } }
      </style>`;
      return disk.cache(new Blob([html, pageStyle], { type: "text/html;charset=utf-8" }));
    },
    async sharePdf(path) {
      const holder = document.body.appendChild(document.createElement("div"));
      const root = createRoot(holder);
      await new Promise<void>((close) => {
        root.render(
          <ShareSheet name={fileNameOf(path)} uri={disk.files.uriOf(path)} onClose={close} />,
        );
      });
      root.unmount();
      holder.remove();
    },
    async savePdfs(paths) {
      for (const path of paths) {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(await disk.read(disk.files.uriOf(path)));
        link.download = `${fileNameOf(path)}.html`;
        link.click();
      }
      return true;
    },
  };
}
