export const mapView = {};
