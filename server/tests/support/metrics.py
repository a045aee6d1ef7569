from prometheus_client.parser import text_string_to_metric_families

from dev.settings import FIXED_VALUES

METRICS_HEADERS = {"Authorization": f"Bearer {FIXED_VALUES['metrics_token']}"}


def find_sample(metrics_text, name, **labels):
    families = text_string_to_metric_families(metrics_text)
    samples = (sample for family in families for sample in family.samples)
    return next(
        (item.value for item in samples if (item.name, item.labels) == (name, labels)), None
    )
