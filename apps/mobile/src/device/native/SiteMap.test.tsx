import { fireEvent, render, screen } from "@testing-library/react-native";
import { SiteMap } from "./SiteMap";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: (props) => <View testID="tiles" {...props} />,
    Geojson: (props) => <View testID="shapes" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: View,
  };
});

const ORTHO = { id: "ortho", template: "https://tiles.test/{z}/{y}/{x}", minZoom: 3, maxZoom: 18 };
const SITE = { southWest: { lat: 59, lng: 10 }, northEast: { lat: 60, lng: 12 } };
const SPOT = { southWest: { lat: 5, lng: 6 }, northEast: { lat: 5, lng: 6 } };

function aMap(props = {}) {
  return (
    <SiteMap
      bounds={SITE}
      tileLayers={[]}
      shapeLayers={[]}
      pins={[]}
      ownPosition={null}
      {...props}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test("a layer is drawn as a UrlTile with its template", () => {
  render(aMap({ tileLayers: [ORTHO] }));

  expect(screen.getByTestId("tiles")).toHaveProp("urlTemplate", "https://tiles.test/{z}/{y}/{x}");
});

test("a layer that is toggled off has no UrlTile", () => {
  render(aMap({ tileLayers: [ORTHO] }));

  screen.rerender(aMap({ tileLayers: [] }));

  expect(screen.queryByTestId("tiles")).toBeNull();
});

test("a layer stays at a closer zoom than its server has", () => {
  render(aMap({ tileLayers: [ORTHO] }));

  expect(screen.getByTestId("tiles").props).toMatchObject({ maximumNativeZ: 18, maximumZ: 22 });
});

test("each layer caches its tiles in a folder of its own", () => {
  render(aMap({ tileLayers: [ORTHO, { ...ORTHO, id: "plots" }] }));

  expect(screen.getAllByTestId("tiles").map((tiles) => tiles.props.tileCachePath)).toEqual([
    expect.stringContaining("/cache/map-tiles/ortho"),
    expect.stringContaining("/cache/map-tiles/plots"),
  ]);
});

test("a GIS layer is drawn from its GeoJSON", () => {
  const geoJson = { type: "FeatureCollection", features: [] };

  render(aMap({ shapeLayers: [{ id: "fence", geoJson }] }));

  expect(screen.getByTestId("shapes")).toHaveProp("geojson", geoJson);
});

test("a tap on a pin names its task", () => {
  const onPressPin = jest.fn();
  render(
    aMap({ onPressPin, pins: [{ id: "t7", lat: 1, lng: 2, status: "open", label: "Crack" }] }),
  );

  fireEvent.press(screen.getByLabelText("Crack"));

  expect(onPressPin).toHaveBeenCalledWith("t7");
});

test("a long-press gives its position", () => {
  const onLongPress = jest.fn();
  render(aMap({ onLongPress }));

  fireEvent(screen.getByTestId("map"), "longPress", {
    nativeEvent: { coordinate: { latitude: 59.9, longitude: 10.7 } },
  });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 59.9, lng: 10.7 });
});

test("a pan ends by giving the map's middle", () => {
  const onMove = jest.fn();
  render(aMap({ onMove }));

  fireEvent(screen.getByTestId("map"), "regionChangeComplete", { latitude: 59.9, longitude: 10.7 });

  expect(onMove).toHaveBeenCalledWith({ lat: 59.9, lng: 10.7 });
});

test("one's own position has a circle of its accuracy", () => {
  render(aMap({ ownPosition: { lat: 59.9, lng: 10.7, accuracy: 12 } }));

  expect(screen.getByTestId("circle")).toHaveProp("radius", 12);
});

test("new pins leave the map where it was panned to", () => {
  render(aMap());
  fireEvent(screen.getByTestId("map"), "mapReady");

  screen.rerender(aMap({ pins: [] }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("bounds given before the map is ready are shown once it is", () => {
  render(aMap());
  screen.rerender(aMap({ bounds: SPOT }));

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [{ latitude: 5, longitude: 6, latitudeDelta: 0.0005, longitudeDelta: 0.0005 }],
  ]);
});
