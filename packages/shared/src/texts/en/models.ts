export const models = {
  cutOff: "This IFC file ends too early. Export or copy it again, then upload it.",
  unreadable: "This IFC file can't be read. Export it again as IFC 2x3, IFC 4 or IFC 4.3.",
  notOneProject:
    "An IFC file must hold one project, and this holds {{projects}}. Export each discipline as a file of its own.",
  noGeometry: "This model holds no 3D elements. Export it again from a 3D view, with geometry.",
  tooLarge:
    "As IFC, this model is over {{megabytes}} MB. Export one building or discipline at a time.",
  tooDetailed:
    "This model has over {{millions}} million triangles, more than a phone can show. Export it in less detail, or one building at a time.",
  notDrawn_one: "{{count}} element of this model isn't drawn.",
  notDrawn_other: "{{count}} elements of this model aren't drawn.",
  noRevitConverter:
    "This server has no Revit converter. In Revit, choose File > Export > IFC, and upload that file.",
  revitConverterMissing:
    "The server's Revit converter couldn't be started. Tell whoever runs the server, or export IFC from Revit and upload that file.",
  revitConverterFailed:
    "The server's Revit converter couldn't convert this file. In Revit, choose File > Export > IFC, and upload that file.",
};
