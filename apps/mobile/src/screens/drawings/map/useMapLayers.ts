import type { MapLayer } from "@plumbmark/shared";
import { useQueries, type UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";
import type { TileLayer } from "../../../device";
import { RETRY_INTERVAL_MS } from "../../../hooks/useDownload";
import { useRemembered } from "../../../hooks/useRemembered";
import { useRows } from "../../../hooks/useRows";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { readShapes, type ShapeLayer } from "../../../services/maps/layers";

const togglesSchema = z.record(z.string(), z.boolean());

export interface MapLayers {
  all: MapLayer[];
  shown: MapLayer[];
  /** Holds on this phone only. */
  toggle: (layer: MapLayer) => void;
  tileLayers: TileLayer[];
  shapeLayers: ShapeLayer[];
  /** The shown layers whose shapes couldn't be downloaded. */
  missing: MapLayer[];
}

export function useMapLayers(): MapLayers {
  const account = useAccount();
  const { project } = useProject();
  const all = useRows("mapLayer") ?? [];
  const [toggles, setToggles] = useRemembered({
    key: `layerToggles/${project.id}`,
    schema: togglesSchema,
  });
  // Until the toggles are read, no tile is asked of a service that the person has switched off.
  const shown =
    toggles === undefined ? [] : all.filter(({ id, visible }) => toggles?.[id] ?? visible);

  const shapes = useQueries({
    queries: shown.map((layer): UseQueryOptions<ShapeLayer | null> => ({
      queryKey: ["shapes", layer.id, layer.geoJsonUrl],
      queryFn: () => readShapes(account, layer),
      staleTime: Infinity,
      refetchInterval: (query) => (query.state.data === undefined ? RETRY_INTERVAL_MS : false),
    })),
  });

  return {
    all,
    shown,
    toggle: (layer) => setToggles({ ...toggles, [layer.id]: !shown.includes(layer) }),
    tileLayers: shown.flatMap(({ id, tileTemplate, minZoom, maxZoom }) =>
      tileTemplate === null ? [] : { id, template: tileTemplate, minZoom, maxZoom },
    ),
    shapeLayers: shapes.flatMap(({ data }) => data ?? []),
    missing: shown.filter((_, index) => shapes[index]?.isError),
  };
}
