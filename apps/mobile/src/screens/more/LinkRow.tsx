import { router } from "expo-router";
import type { ReactNode } from "react";
import { Row, type RowProps } from "../../components/Row";
import { useProject } from "../../providers/ProjectProvider";

/** A row that leads to one of the project's screens. */
export function LinkRow({ to, ...row }: RowProps & { to: string }): ReactNode {
  const { home } = useProject();
  return <Row {...row} onPress={() => router.push(`${home}/${to}`)} />;
}
