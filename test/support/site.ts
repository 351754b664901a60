import { entityRow, type Company, type EntityRow, type Role, type Task } from "@plumbmark/shared";
import { aCompany, aMember, anArea, aProject, aTask, PROJECT_ID } from "./builders";

export const PASSWORD = "correct horse battery";
/** Where a test's clock starts: a Monday morning. */
export const NOW = "2027-03-01T09:00:00.000Z";

export type Person = "admin" | "supervisor" | "inspector" | "tiler" | "painter" | "viewer";
export type Site = ReturnType<typeof aSite>;

/** A project with one floor, three companies and a person in every role. */
export function aSite({ projectId = PROJECT_ID, mailDomain = "example.com" } = {}) {
  function person(name: string, role: Role, company: Company) {
    const email = `${name.split(" ")[0]}@${mailDomain}`.toLowerCase();
    return aMember({ projectId, name, email, role, companyId: company.id });
  }

  const project = aProject({ id: projectId, projectId });
  const building = anArea({ projectId, kind: "building", name: "Building A" });
  const floor = anArea({ projectId, parentId: building.id });
  const companies = {
    builders: aCompany({ projectId, name: "Builders" }),
    tilers: aCompany({ projectId, name: "Tilers" }),
    painters: aCompany({ projectId, name: "Painters" }),
  };
  const people = {
    admin: person("Ada Lund", "admin", companies.builders),
    supervisor: person("Sam Berg", "supervisor", companies.builders),
    inspector: person("Ines Holm", "supervisor", companies.builders),
    tiler: person("Tom Dahl", "contractor", companies.tilers),
    painter: person("Pia Moen", "contractor", companies.painters),
    viewer: person("Vera Aas", "viewer", companies.builders),
  };
  const rows: EntityRow[] = [
    entityRow("project", project),
    ...[building, floor].map((area) => entityRow("area", area)),
    ...Object.values(companies).map((company) => entityRow("company", company)),
    ...Object.values(people).map((member) => entityRow("member", member)),
  ];

  /** Enough to create a task that can be opened: on the floor, for the tilers. */
  const taskFields = {
    type: "snag",
    title: "Cracked tile",
    areaId: floor.id,
    responsibleCompanyId: companies.tilers.id,
  } as const;

  return {
    ...companies,
    ...people,
    project,
    building,
    floor,
    members: Object.values(people),
    rows,
    taskFields,
    /** Such a task as a whole row: open, and recorded by the supervisor. */
    aTask: (values: Partial<Task> = {}) =>
      aTask({ projectId, createdBy: people.supervisor.id, ...taskFields, ...values }),
  };
}
