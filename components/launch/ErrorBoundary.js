import { Component } from 'react'
import { FailureView } from './FailureView'

/** React logs the error itself. A retry mounts the children again from the stored state. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <FailureView kind='unexpected' onRetry={() => this.setState({ hasError: false })} />
  }
}
