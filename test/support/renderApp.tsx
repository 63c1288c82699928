import { render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createSampleStorage } from "@/dev/sampleStorage";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { createStandInServices } from "@/dev/standIns/services";

/** Renders the whole app on stand-in services, and waits for the home screen. */
export async function renderApp(sampleData = {}, serviceOverrides = {}) {
  const { values } = await createSampleStorage(sampleData);
  const services = createStandInServices({
    storage: createMemoryStorage(values),
    ...serviceOverrides,
  });
  render(<App services={services} />);
  await screen.findByRole("heading", { name: "Boards" });
}
