import {
  pageEventSchema,
  type ModelElement,
  type PageCommand,
  type PageDiscipline,
} from "@plumbmark/model-viewer";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Loading } from "../../../components/EmptyState";
import type { WebViewHandle } from "../../../device";
import { useDevice } from "../../../providers/DeviceContext";
import { useToast } from "../../../providers/ToastProvider";
import { colours, layout } from "../../../theme";

interface ModelCanvasProps {
  pagePath: string;
  disciplines: PageDiscipline[];
  /** From 0 to 1. */
  cutHeight: number;
  /** A GlobalId. */
  selectedId: string | null;
  onSelect: (element: ModelElement | null) => void;
  onUnreadable: (disciplineId: string) => void;
  /** The page can't draw, or the system has killed it. */
  onStop: () => void;
  /** What floats over the model once it shows. */
  children: ReactNode;
}

/** Hosts the three.js page, and keeps it in step with the props. */
export function ModelCanvas(props: ModelCanvasProps): ReactNode {
  const { pagePath, disciplines, cutHeight, selectedId } = props;
  const { t } = useTranslation();
  const { WebView } = useDevice().views;
  const toast = useToast();
  const view = useRef<WebViewHandle>(null);
  const highlightedId = useRef<string | null>(null);
  const isSeeking = useRef(false);
  const [isListening, setListening] = useState(false);
  const [isLoaded, setLoaded] = useState(false);

  // It changes when the page starts to listen, so each effect below then runs again, in order.
  const post = useCallback(
    (command: PageCommand) => {
      if (isListening) view.current?.postMessage(JSON.stringify(command));
    },
    [isListening],
  );

  useEffect(() => post({ type: "show", disciplines }), [post, disciplines]);
  useEffect(() => post({ type: "cut", height: cutHeight }), [post, cutHeight]);
  useEffect(() => {
    // Selecting moves the camera, which must not follow from the person's own tap.
    if (!isListening || selectedId === highlightedId.current) return;
    isSeeking.current = selectedId !== null;
    post({ type: "select", globalId: selectedId });
  }, [isListening, post, selectedId]);

  function noteSelected(element: ModelElement | null): void {
    if (isSeeking.current && !element) toast(t("modelView.elementGone"));
    isSeeking.current = false;
    highlightedId.current = element?.globalId ?? null;
    props.onSelect(element);
  }

  function receive(message: string): void {
    const event = pageEventSchema.parse(JSON.parse(message));
    switch (event.type) {
      case "ready":
        return setListening(true);
      case "loaded":
        return setLoaded(true);
      case "selected":
        return noteSelected(event.element);
      case "failed":
        return event.disciplineId === null
          ? props.onStop()
          : props.onUnreadable(event.disciplineId);
    }
  }

  return (
    <View style={layout.fill}>
      <WebView ref={view} pagePath={pagePath} onMessage={receive} onCrash={props.onStop} />
      {isLoaded ? (
        props.children
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colours.page }]}>
          <Loading text={t("modelView.opening")} />
        </View>
      )}
    </View>
  );
}
