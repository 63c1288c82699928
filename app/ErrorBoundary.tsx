import { Component, type ReactNode } from "react";

import { FailureScreen } from "./FailureScreen";

interface ErrorBoundaryProps {
  /** `hasRecovered` is true once the user has come back from an error. */
  children: (hasRecovered: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  status: "healthy" | "failed" | "recovered";
}

/** Catches render errors. The stores live above it, so they keep their data and go on saving. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { status: "healthy" };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: "failed" };
  }

  override render() {
    const { status } = this.state;
    if (status !== "failed") return this.props.children(status === "recovered");
    return (
      <FailureScreen
        title="Something went wrong"
        message="This screen could not be shown. Your boards, rolls and events are safe."
        actionLabel="Back to boards"
        onAction={() => this.setState({ status: "recovered" })}
      />
    );
  }
}
